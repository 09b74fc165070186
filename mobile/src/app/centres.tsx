export { CentresScreen as default } from '../features/centres/centres-screen';
