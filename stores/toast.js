import { create } from "zustand";

export const useToastStore = create(() => ({ toast: null }));

/** @param {{ label: string, onPress: () => void }} [action] */
export const showToast = (message, action) =>
  useToastStore.setState({ toast: { message, action } });

export const hideToast = () => useToastStore.setState({ toast: null });
