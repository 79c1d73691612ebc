/** Words of the grammar that are long enough to be known through one slip of the thumb. */
export const OFTEN_MISTYPED = `sunday monday tuesday wednesday thursday friday saturday tomorrow tonight yesterday weekend
  morning afternoon evening january february august september october november december
  promised waiting expecting supposed remind urgent urgently immediately whenever`;
