import { phoneDevice } from './device/phone/phoneDevice';
import { start } from './start';

start(phoneDevice);
