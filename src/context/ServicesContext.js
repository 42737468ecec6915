import { createContext, use } from 'react';

export const ServicesContext = createContext(null);

/** Returns what the entry point handed to App: `{backend, createLiveMedia, VideoView}`. */
export function useServices() {
  return use(ServicesContext);
}
