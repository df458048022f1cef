/** An installed app has its files already. Only the web twin has work to do. */
export async function keepOfflineCopy() {}
