import { accountsFake } from './accounts';
import { eventsFake } from './events';
import { notificationsFake } from './notifications';
import { recordsFake } from './records';
import { weatherFake } from './weather';

export const features = [accountsFake, eventsFake, notificationsFake, recordsFake, weatherFake];
