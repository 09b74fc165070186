export { SafetyScreen as default } from '../features/outages/safety';
