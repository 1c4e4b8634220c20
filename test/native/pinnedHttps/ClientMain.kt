import au.com.utebook.pinnedhttps.client.MultipartBody
import au.com.utebook.pinnedhttps.client.PinnedHttpsClient
import au.com.utebook.pinnedhttps.client.PinnedResponse
import au.com.utebook.pinnedhttps.client.PinnedTarget
import au.com.utebook.pinnedhttps.client.TransportException
import au.com.utebook.pinnedhttps.client.UploadFile
import java.io.File
import java.net.SocketException
import java.net.URI
import java.net.URLDecoder
import java.net.URLEncoder

/** Runs each argument, a query string, as an exchange on one client. Prints a query string each. */
fun main(arguments: Array<String>) {
  var wifiState: String? = null
  val client = PinnedHttpsClient { url, proxy ->
    when (wifiState) {
      "absent" -> null
      "bindingRefused" -> throw SocketException("Binding socket to network failed: EPERM")
      else -> url.openConnection(proxy)
    }
  }
  for (argument in arguments) {
    val options = parseQuery(argument)
    wifiState = options["wifiState"]
    println(formatQuery(getResult(client, options)))
  }
}

private fun getResult(client: PinnedHttpsClient, options: Map<String, String>): Map<String, Any?> {
  val fractions = mutableListOf<Double>()
  return try {
    val response = runExchange(client, options) { fractions.add(it) }
    mapOf("status" to response.status, "body" to response.body, "fractions" to fractions)
  } catch (exception: TransportException) {
    mapOf("error" to exception.code)
  } catch (exception: IllegalArgumentException) {
    mapOf("error" to exception.message)
  }
}

private fun runExchange(
  client: PinnedHttpsClient,
  options: Map<String, String>,
  onProgress: (Double) -> Unit,
): PinnedResponse {
  val target = PinnedTarget(
    url = URI(options.getValue("url")).toURL(),
    method = options.getValue("method"),
    headers = parseQuery(options.getValue("headers")),
    certFingerprint = options.getValue("certFingerprint"),
    timeoutMs = options.getValue("timeoutMs").toInt(),
  )
  val file = options["filePath"]?.let(::File) ?: return client.sendRequest(target, options["body"])
  val files = listOf(UploadFile("file", file.name, "application/pdf", file))
  val body = MultipartBody(parseQuery(options.getValue("fields")), files)
  return client.uploadFiles(target, body, onProgress)
}

private fun parseQuery(query: String): Map<String, String> =
  query.split("&").filter { it.isNotEmpty() }.associate { pair ->
    val (name, value) = pair.split("=").map { URLDecoder.decode(it, Charsets.UTF_8) }
    name to value
  }

private fun formatQuery(values: Map<String, Any?>): String =
  values.entries.joinToString("&") { (name, value) ->
    "$name=${URLEncoder.encode(value.toString(), Charsets.UTF_8)}"
  }
