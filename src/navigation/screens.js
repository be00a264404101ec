// The first screen is the initial route. Each module is evaluated on first use.
// No screen uses a native modal presentation, which would cover the SheetHost.
import { ROUTES } from '../constants/routes';

export const SCREENS = [
  {
    name: ROUTES.home,
    getComponent: () => require('../screens/Home/HomeScreen').default,
  },
  {
    name: ROUTES.editor,
    getComponent: () => require('../screens/Editor/EditorScreen').default,
    // The swipe back of iOS would compete with panning the plan.
    options: { gestureEnabled: false },
  },
  {
    name: ROUTES.manageTags,
    getComponent: () =>
      require('../screens/ManageTags/ManageTagsScreen').default,
  },
  {
    name: ROUTES.photos,
    getComponent: () => require('../screens/Photos/PhotosScreen').default,
  },
  {
    name: ROUTES.photoViewer,
    getComponent: () =>
      require('../screens/PhotoViewer/PhotoViewerScreen').default,
    // iOS 26 swipes back from anywhere, and a swipe right shows the previous photo.
    options: { gestureEnabled: false },
  },
  {
    name: ROUTES.camera,
    getComponent: () => require('../screens/Camera/CameraScreen').default,
  },
  {
    name: ROUTES.view3d,
    getComponent: () => require('../screens/View3d/View3dScreen').default,
    // A drag from the screen's edge turns the model.
    options: { gestureEnabled: false },
  },
  {
    name: ROUTES.wallStack,
    getComponent: () => require('../screens/WallStack/WallStackScreen').default,
  },
  {
    name: ROUTES.settings,
    getComponent: () => require('../screens/Settings/SettingsScreen').default,
  },
  {
    name: ROUTES.meterPairing,
    getComponent: () =>
      require('../screens/MeterPairing/MeterPairingScreen').default,
  },
  {
    name: ROUTES.account,
    getComponent: () => require('../screens/Account/AccountScreen').default,
  },
  {
    name: ROUTES.paywall,
    getComponent: () => require('../screens/Paywall/PaywallScreen').default,
    options: { animation: 'slide_from_bottom' },
  },
  {
    name: ROUTES.catalog,
    getComponent: () => require('../screens/Catalog/CatalogScreen').default,
  },
  {
    name: ROUTES.productForm,
    getComponent: () =>
      require('../screens/ProductForm/ProductFormScreen').default,
  },
  {
    name: ROUTES.assignProduct,
    getComponent: () =>
      require('../screens/AssignProduct/AssignProductScreen').default,
  },
  {
    name: ROUTES.stairs,
    getComponent: () => require('../screens/Stairs/StairsScreen').default,
  },
  {
    name: ROUTES.estimate,
    getComponent: () => require('../screens/Estimate/EstimateScreen').default,
  },
  {
    name: ROUTES.report,
    getComponent: () => require('../screens/Report/ReportScreen').default,
  },
  {
    name: ROUTES.businessSettings,
    getComponent: () =>
      require('../screens/BusinessSettings/BusinessSettingsScreen').default,
  },
  {
    name: ROUTES.backup,
    getComponent: () => require('../screens/Backup/BackupScreen').default,
  },
  {
    name: ROUTES.systemSettings,
    getComponent: () =>
      require('../screens/SystemSettings/SystemSettingsScreen').default,
  },
  {
    name: ROUTES.toolbarSettings,
    getComponent: () =>
      require('../screens/ToolbarSettings/ToolbarSettingsScreen').default,
    // A swipe right closes a row, so iOS 26 swipes back only from the edge.
    options: { fullScreenGestureEnabled: false },
  },
  {
    name: ROUTES.cutSheet,
    getComponent: () => require('../screens/CutSheet/CutSheetScreen').default,
  },
];
