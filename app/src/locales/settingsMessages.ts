import { defineMessages } from './defineMessages'

export const settingsMessages = defineMessages({
  en: {
    general: 'General',
    language: 'Language',
    permissions: 'Permissions',
    permission: { camera: 'Camera', location: 'Location', notifications: 'Notifications' },
    permissionState: {
      unknown: 'Checking…',
      granted: 'On',
      undetermined: 'Not allowed yet',
      denied: 'Off. Turn on in system settings.',
      deniedInBrowser: 'Off. Turn on in your browser’s site settings.',
      notRequired: 'A browser needs no permission',
    },
    account: 'Account',
    signOut: 'Sign out',
    signOutTitle: 'Sign out?',
    unsyncedWarning_one:
      '{{count, number}} draft or change is only on this device. If you sign out now, it will be lost.',
    unsyncedWarning_other:
      '{{count, number}} drafts or changes are only on this device. If you sign out now, they will be lost.',
    signOutAnyway: 'Sign out anyway',
  },
  es: {
    general: 'General',
    language: 'Idioma',
    permissions: 'Permisos',
    permission: { camera: 'Cámara', location: 'Ubicación', notifications: 'Notificaciones' },
    permissionState: {
      unknown: 'Comprobando…',
      granted: 'Con permiso',
      undetermined: 'Aún sin permiso',
      denied: 'Sin permiso. Actívalo en los ajustes del sistema.',
      deniedInBrowser: 'Sin permiso. Actívalo en los ajustes del sitio de tu navegador.',
      notRequired: 'El navegador no necesita permiso',
    },
    account: 'Cuenta',
    signOut: 'Cerrar sesión',
    signOutTitle: '¿Cerrar sesión?',
    unsyncedWarning_one:
      '{{count, number}} borrador o cambio solo está en este dispositivo. Si cierras sesión ahora, se perderá.',
    unsyncedWarning_other:
      '{{count, number}} borradores o cambios solo están en este dispositivo. Si cierras sesión ahora, se perderán.',
    signOutAnyway: 'Cerrar de todos modos',
  },
  de: {
    general: 'Allgemein',
    language: 'Sprache',
    permissions: 'Berechtigungen',
    permission: { camera: 'Kamera', location: 'Standort', notifications: 'Mitteilungen' },
    permissionState: {
      unknown: 'Wird geprüft…',
      granted: 'An',
      undetermined: 'Noch nicht erlaubt',
      denied: 'Aus. In den Systemeinstellungen einschalten.',
      deniedInBrowser: 'Aus. In den Website-Einstellungen des Browsers einschalten.',
      notRequired: 'Im Browser ist keine Berechtigung nötig',
    },
    account: 'Konto',
    signOut: 'Abmelden',
    signOutTitle: 'Abmelden?',
    unsyncedWarning_one:
      '{{count, number}} Entwurf oder Änderung ist nur auf diesem Gerät und geht verloren, wenn du dich jetzt abmeldest.',
    unsyncedWarning_other:
      '{{count, number}} Entwürfe oder Änderungen sind nur auf diesem Gerät und gehen verloren, wenn du dich jetzt abmeldest.',
    signOutAnyway: 'Trotzdem abmelden',
  },
  fr: {
    general: 'Général',
    language: 'Langue',
    permissions: 'Autorisations',
    permission: { camera: 'Appareil photo', location: 'Position', notifications: 'Notifications' },
    permissionState: {
      unknown: 'Vérification…',
      granted: 'Accès autorisé',
      undetermined: 'Pas encore d’accès',
      denied: 'Accès refusé. Activez-le dans les réglages du système.',
      deniedInBrowser: 'Accès refusé. Activez-le dans les réglages du site de votre navigateur.',
      notRequired: 'Aucune autorisation requise dans un navigateur',
    },
    account: 'Compte',
    signOut: 'Se déconnecter',
    signOutTitle: 'Se déconnecter ?',
    unsyncedWarning_one:
      '{{count, number}} brouillon ou changement n’existe que sur cet appareil. Si vous vous déconnectez maintenant, il sera perdu.',
    unsyncedWarning_other:
      '{{count, number}} brouillons ou changements n’existent que sur cet appareil. Si vous vous déconnectez maintenant, ils seront perdus.',
    signOutAnyway: 'Se déconnecter quand même',
  },
})
