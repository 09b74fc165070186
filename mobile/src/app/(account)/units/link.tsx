export { LinkUnitScreen as default } from '../../../features/units/link-unit-screen';
