export { JShellScreen as default } from '@/components/jshell/JShellScreen';
