export { UnitsScreen as default } from '../../../features/units/units-screen';
