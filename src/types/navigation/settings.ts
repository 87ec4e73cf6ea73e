export type SettingsParamList = {
  FacilitySettings: undefined;
  Staff: undefined;
};
