import { createContext, use } from "react";

/** What the entry point hands in: the API URL, and the services that differ in development. */
export const ServicesContext = createContext(null);

export const useServices = () => use(ServicesContext);
