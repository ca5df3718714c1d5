import 'tsx/cjs';
import { borrowedAppConfig } from '../dev/mobile/borrowedAppConfig';

export default borrowedAppConfig;
