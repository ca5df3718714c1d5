import { accountsFake } from './accounts';
import { weatherFake } from './weather';

export const features = [accountsFake, weatherFake];
