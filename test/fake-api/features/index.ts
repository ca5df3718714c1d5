import { accountsFake } from './accounts';

export const features = [accountsFake];
