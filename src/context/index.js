export { AccountProvider, useAccount } from './AccountContext';
export { ServicesContext, useServices } from './ServicesContext';
export { useIsOnline } from './useIsOnline';
