import { accountsFake } from './accounts';
import { recordsFake } from './records';
import { weatherFake } from './weather';

export const features = [accountsFake, recordsFake, weatherFake];
