import { create } from "zustand";

export const useNetInfo = create(() => ({ isConnected: true, isInternetReachable: null }));

export default { configure: jest.fn(), addEventListener: useNetInfo.subscribe };
