export { SimulatorScreen as default } from '../features/simulator/simulator-screen';
