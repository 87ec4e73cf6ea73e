import type {NotifyingStage} from '../entities';
import type {StaffMember} from '../staff';

export type SettingsParamList = {
  FacilitySettings: undefined;
  TemplateEditor: {stage: NotifyingStage};
  Staff: undefined;
  MemberForm: {
    /** The member to edit. Without it, the form invites one. */
    member?: StaffMember;
  };
};
