import type {OverlayProps} from '../../../components';
import type {LotDetail} from '../../../services/database/queries/lotDetail';

export interface LotSheetProps extends OverlayProps {
  detail: LotDetail;
}
