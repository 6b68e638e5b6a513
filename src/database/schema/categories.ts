export interface CategoryTable {
  id: string;
  code: string;
  name: string;
  isActive: 0 | 1;
  createdAt: string;
}

export interface CategoryTables {
  categories: CategoryTable;
}
