export { ProcessesScreen as default } from '@/components/processes/ProcessesScreen';
