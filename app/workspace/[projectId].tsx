export { WorkspaceScreen as default } from '@/components/workspace/WorkspaceScreen';
