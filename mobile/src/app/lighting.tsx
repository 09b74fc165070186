export { LightingScreen as default } from '../features/lighting/lighting-screen';
