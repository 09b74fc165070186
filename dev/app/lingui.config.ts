export { default } from '../../mobile/lingui.config';
