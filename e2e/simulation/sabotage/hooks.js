// A module loader's hooks. They hand out a broken twin wherever one module is imported.

let swap;

export const initialize = (data) => void (swap = data);

export async function resolve(specifier, context, next) {
  const resolved = await next(specifier, context);
  const isSwapped = resolved.url.endsWith(swap.original) && context.parentURL !== swap.twin;
  return isSwapped ? { ...resolved, url: swap.twin } : resolved;
}
