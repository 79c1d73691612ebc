const isRTL = (): boolean => document.documentElement.dir === 'rtl';

/** Metro swaps this in on the web, where the stock I18nManager always answers left-to-right. */
const webI18nManager = {
  get isRTL(): boolean {
    return isRTL();
  },
  getConstants: (): { isRTL: boolean } => ({ isRTL: isRTL() }),
};

export default webI18nManager;
