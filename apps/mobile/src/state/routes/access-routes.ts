export type AccessRoutes = {
  Welcome: undefined;
  Setup: undefined;
  Lock: undefined;
  ForgotPin: undefined;
  Recovery: undefined;
  Erasing: undefined;
  ChangePin: undefined;
  EnableBiometrics: undefined;
  Storage: undefined;
  EraseVault: undefined;
};
