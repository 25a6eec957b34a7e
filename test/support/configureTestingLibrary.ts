import { configure } from '@testing-library/react-native';

// findBy and waitFor wait for real JVMs.
configure({ asyncUtilTimeout: 60_000 });
