export { ReportOutageScreen as default } from '../../features/outages/report-outage-screen';
