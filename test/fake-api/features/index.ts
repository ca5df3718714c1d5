import { accountsFake } from './accounts';
import { eventsFake } from './events';
import { recordsFake } from './records';
import { weatherFake } from './weather';

export const features = [accountsFake, eventsFake, recordsFake, weatherFake];
