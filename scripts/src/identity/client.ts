/** The one client that the local provider knows: the cloud service. */
export const LOCAL_CLIENT_ID = 'remote-drone';
