/** Apple does not reliably read the privacy manifests of static pods, so they are repeated here. */
const REASONS_BY_API_CATEGORY = {
  NSPrivacyAccessedAPICategoryDiskSpace: ['85F4.1', 'E174.1'],
  NSPrivacyAccessedAPICategoryFileTimestamp: ['0A2A.1', '3B52.1', 'C617.1'],
  NSPrivacyAccessedAPICategorySystemBootTime: ['35F9.1'],
  // 1C8F.1 covers the app group that the widget reads.
  NSPrivacyAccessedAPICategoryUserDefaults: ['1C8F.1', 'CA92.1'],
}

const COLLECTED_DATA_TYPES = [
  { type: 'NSPrivacyCollectedDataTypeEmailAddress', isLinkedToUser: true },
  { type: 'NSPrivacyCollectedDataTypeUserID', isLinkedToUser: true },
  { type: 'NSPrivacyCollectedDataTypeDeviceID', isLinkedToUser: true },
  { type: 'NSPrivacyCollectedDataTypePhotosorVideos', isLinkedToUser: true },
  { type: 'NSPrivacyCollectedDataTypeOtherUserContent', isLinkedToUser: true },
  { type: 'NSPrivacyCollectedDataTypePreciseLocation', isLinkedToUser: true },
  { type: 'NSPrivacyCollectedDataTypePurchaseHistory', isLinkedToUser: true },
  { type: 'NSPrivacyCollectedDataTypeCrashData', isLinkedToUser: false },
]

export const privacyManifest = {
  NSPrivacyTracking: false,
  NSPrivacyAccessedAPITypes: Object.entries(REASONS_BY_API_CATEGORY).map(([category, reasons]) => ({
    NSPrivacyAccessedAPIType: category,
    NSPrivacyAccessedAPITypeReasons: reasons,
  })),
  NSPrivacyCollectedDataTypes: COLLECTED_DATA_TYPES.map(({ type, isLinkedToUser }) => ({
    NSPrivacyCollectedDataType: type,
    NSPrivacyCollectedDataTypeLinked: isLinkedToUser,
    NSPrivacyCollectedDataTypeTracking: false,
    NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
  })),
}
