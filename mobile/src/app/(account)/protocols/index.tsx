export { ProtocolsScreen as default } from '../../../features/protocols/protocols-screen';
