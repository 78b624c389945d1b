-- Search terms were the endings of words. Every start of an ending is every part of a word.
DROP INDEX "products_search_terms_index";--> statement-breakpoint
UPDATE "products" SET "search_terms" = array_to_tsvector(array(
  SELECT left(ending, letters)
  FROM unnest(tsvector_to_array("search_terms")) ending, generate_series(1, length(ending)) letters
));--> statement-breakpoint
CREATE INDEX "products_search_terms_index" ON "products" USING gin ("search_terms") WITH (fastupdate=false) WHERE "products"."status" = 'active';
