import { captureScreens } from './capture-screens';

export const scanScreens = <>{captureScreens}</>;
