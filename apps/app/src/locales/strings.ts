type Tree = { [key: string]: string | Tree }

/** One subject's strings. The Italian must have exactly the keys of the English. */
export const strings = <T extends Tree>(en: T, it: NoInfer<T>) => ({ en, it })
