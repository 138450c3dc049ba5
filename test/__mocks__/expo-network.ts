// jest-expo's own mock returns no subscription, and the app listens from launch.
export const addNetworkStateListener = jest.fn(() => ({ remove() {} }));
export const getNetworkStateAsync = jest.fn(async () => ({ isConnected: true }));
