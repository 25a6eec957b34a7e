export { CloneScreen as default } from '@/components/git/CloneScreen';
