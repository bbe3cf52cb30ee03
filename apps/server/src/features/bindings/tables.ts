export interface BindingTables {}
