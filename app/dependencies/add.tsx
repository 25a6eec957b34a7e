export { AddDependencyScreen as default } from '@/components/dependencies/AddDependencyScreen';
