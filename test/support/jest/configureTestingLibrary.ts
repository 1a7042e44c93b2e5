import { configure } from '@testing-library/react-native';

// Modules load lazily, so a query can include compiling the screen that it waits for.
configure({ asyncUtilTimeout: 15_000 });
