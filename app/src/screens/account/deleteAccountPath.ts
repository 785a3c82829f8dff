/** Store listings link to this path, so it must not change. */
export const DELETE_ACCOUNT_PATH = '/delete-account'
