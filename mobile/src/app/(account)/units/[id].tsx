export { UnitSettingsScreen as default } from '../../../features/units/unit-settings-screen';
