jest.mock('../../../../node_modules/expo-sqlite/build/ExpoSQLite', () => ({
  __esModule: true,
  default: require('./fakeSqliteModule').fakeSqliteModule,
}));

// In development, expo-sqlite connects to Metro's developer tools.
jest.mock('../../../../node_modules/expo-sqlite/build/SQLiteDevToolsClient');
