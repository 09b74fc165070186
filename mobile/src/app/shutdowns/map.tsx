export { OutageMapScreen as default } from '../../features/shutdowns/outage-map-screen';
