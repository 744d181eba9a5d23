DROP INDEX "stock_movements_non_sale_index";--> statement-breakpoint
CREATE INDEX "stock_movements_non_sale_index" ON "stock_movements" USING btree ("shop_id","item_id","kind") WHERE kind <> 'sale';