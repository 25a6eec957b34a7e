package dev.cortado.tooling.search;

import com.google.gson.annotations.SerializedName;

/** The constants have the names of their {@link com.sun.source.tree.Tree.Kind}. */
enum TypeKind {
  @SerializedName("class")
  CLASS,
  @SerializedName("interface")
  INTERFACE,
  @SerializedName("enum")
  ENUM,
  @SerializedName("record")
  RECORD,
  @SerializedName("annotation")
  ANNOTATION_TYPE
}
