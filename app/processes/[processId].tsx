export { ProcessOutputScreen as default } from '@/components/processes/ProcessOutputScreen';
