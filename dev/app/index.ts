import { productionServices } from '../../mobile/src/services';
import { start } from '../../mobile/src/start';

start(require.context('../../mobile/src/app'), productionServices());
