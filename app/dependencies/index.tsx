export { DependenciesScreen as default } from '@/components/dependencies/DependenciesScreen';
