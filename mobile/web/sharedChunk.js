// Phones load one bundle: see the web twin.
