// Only Android has anything to register: see register.android.ts.
export {};
