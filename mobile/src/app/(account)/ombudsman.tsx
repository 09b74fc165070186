export { OmbudsmanScreen as default } from '../../features/ombudsman/ombudsman-screen';
