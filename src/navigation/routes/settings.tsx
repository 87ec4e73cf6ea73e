import {FacilitySettingsScreen} from '../../screens/settings/FacilitySettingsScreen';
import {TemplateEditorScreen} from '../../screens/settings/TemplateEditorScreen';
import {MemberFormScreen} from '../../screens/staff/MemberFormScreen';
import {StaffScreen} from '../../screens/staff/StaffScreen';
import type {Role} from '../../types/entities';
import {Stack} from '../Stack';

export function renderSettingsRoutes(role: Role) {
  if (role !== 'owner') {
    return null;
  }
  return (
    <>
      <Stack.Screen
        name="FacilitySettings"
        component={FacilitySettingsScreen}
      />
      <Stack.Screen name="TemplateEditor" component={TemplateEditorScreen} />
      <Stack.Screen name="Staff" component={StaffScreen} />
      <Stack.Screen name="MemberForm" component={MemberFormScreen} />
    </>
  );
}
