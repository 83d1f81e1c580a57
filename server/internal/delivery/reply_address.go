package delivery

import "strings"

// BuildReplyAddress returns the address at which replies reach the request with replyToken.
func (s *Service) BuildReplyAddress(replyToken string) string {
	localPart, domain, _ := strings.Cut(s.ReplyAddress, "@")
	return localPart + "+" + replyToken + "@" + domain
}

// ParseReplyAddress is the inverse of BuildReplyAddress. It ignores letter case.
func (s *Service) ParseReplyAddress(address string) (replyToken string, isReplyAddress bool) {
	localPart, domain, _ := strings.Cut(strings.ToLower(s.ReplyAddress), "@")
	remainder, hasLocalPart := strings.CutPrefix(strings.ToLower(address), localPart+"+")
	replyToken, hasDomain := strings.CutSuffix(remainder, "@"+domain)
	return replyToken, hasLocalPart && hasDomain
}
